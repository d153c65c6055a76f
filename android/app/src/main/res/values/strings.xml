<resources>
    <string name="app_name">FilmExposure</string>
</resources>
