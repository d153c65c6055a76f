<resources>
    <string name="app_name">Film Exposure</string>
</resources>
