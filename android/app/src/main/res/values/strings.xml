<resources>
    <string name="app_name" translatable="false">Wardline</string>
    <string name="wake_channel_name">Background connection</string>
    <string name="wake_notification_title">Running in the background for new messages</string>
</resources>
