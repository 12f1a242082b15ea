<resources>
    <string name="app_name">Takesheet</string>
</resources>
