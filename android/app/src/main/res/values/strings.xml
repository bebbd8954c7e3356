<resources>
    <string name="app_name">Wardline</string>
</resources>
