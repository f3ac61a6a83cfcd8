<resources>
    <string name="app_name">Linden</string>
</resources>
