<resources>
    <string name="app_name">Beltline</string>
</resources>
