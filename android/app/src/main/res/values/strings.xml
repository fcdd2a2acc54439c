<resources>
    <string name="app_name">Midweek</string>
</resources>
