<resources>
    <string name="app_name">Linden</string>
    <string name="shortcut_calm_now">Calm now</string>
    <string name="shortcut_help_now">Help now</string>
</resources>
