<resources>
    <string name="app_name">Ledgerspan</string>
</resources>
