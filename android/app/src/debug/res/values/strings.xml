<resources>
    <string name="app_name">Pest Log Debug</string>
</resources>
