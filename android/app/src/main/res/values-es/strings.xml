<resources>
    <string name="wake_channel_name">Conexión en segundo plano</string>
    <string name="wake_notification_title">Activo en segundo plano para recibir mensajes</string>
</resources>
