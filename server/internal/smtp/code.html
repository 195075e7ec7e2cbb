<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; background: #f6f4fd; color: #191738; font: 16px/1.5 system-ui, sans-serif">
    <div style="max-width: 400px; margin: auto; padding: 32px; border-radius: 24px; background: #ffffff">
      <h1 style="margin: 0; font-size: 20px">Your Jump Wake sign-in code</h1>
      <p style="margin: 16px 0; color: #4b3fc4; font-size: 40px; font-weight: 600; letter-spacing: 6px">{{.Code}}</p>
      <p>Enter it in the app within {{.ExpiryMinutes}} minutes. It works once.</p>
      <p style="margin: 0; color: #5c5980; font-size: 14px">If you didn't ask for this code, you can ignore this email.</p>
    </div>
  </body>
</html>
