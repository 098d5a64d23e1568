<resources>
    <string name="app_name">Pest Log Preview</string>
</resources>
