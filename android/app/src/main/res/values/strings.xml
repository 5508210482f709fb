<resources>
    <string name="app_name">Worthdial</string>
</resources>
