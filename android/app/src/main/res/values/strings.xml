<resources>
    <string name="app_name">Beltline</string>
    <string name="privacy_policy_title">Beltline privacy policy</string>
    <string name="privacy_policy_text">
        With the Health overlay on, Beltline reads your exercise time and active calories from
        Health Connect, back to your first entry. It draws them behind your charts and compares
        them with your body measurements. It never writes to Health Connect.
        \n\nDaily totals are kept on this phone only. They are left out of exports and Android
        backups, and are never shared or sold.
        \n\nBeltline has no internet permission, account, analytics, advertising or tracking.
        \n\nTurn the overlay off to stop reading. Delete all data, in Settings, erases the totals
        along with everything else.
    </string>
</resources>
