<resources>
    <string name="wake_channel_name">Connexion en arrière-plan</string>
    <string name="wake_notification_title">Actif en arrière-plan pour les nouveaux messages</string>
</resources>
