<resources>
    <string name="app_name">Jump Wake</string>
    <string name="ringing_channel_name">Ringing alarm</string>
    <string name="ringing_channel_description">Opens your task when an alarm rings, even on the lock screen.</string>
    <string name="unlock_message">Your phone restarted. Unlock it to start your task.</string>
    <string name="unlock_button">Unlock</string>
</resources>
