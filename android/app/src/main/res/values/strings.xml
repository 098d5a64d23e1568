<resources>
    <string name="app_name">Pest Treatment Log</string>
</resources>
