<resources>
    <string name="app_name">Dentwright</string>
</resources>
