<resources>
    <string name="app_name">Tilia</string>
</resources>
