<resources>
    <string name="wake_channel_name">Hintergrundverbindung</string>
    <string name="wake_notification_title">Läuft im Hintergrund für neue Nachrichten</string>
</resources>
