<p>
  <strong>Deleting your account does not cancel a subscription.</strong> Cancel it in the App Store
  or Google Play, or it goes on renewing.
</p>

<h2>In the app</h2>
<ol>
  <li>Open Tideover and sign in. If you forgot your password, use an email code.</li>
  <li>Open Settings. To keep a copy of your data, export it first.</li>
  <li>Tap Delete account, and confirm.</li>
</ol>

<h2>Without the app</h2>
<p>
  Write to <a href="mailto:{{operator.contact}}">{{operator.contact}}</a> from your account's email
  address, and ask us to delete it.
</p>

<h2>What is deleted</h2>
<p>
  Your email address, password, settings, deliveries, readings, ledger and subscription record are
  removed from our database at once, and every device is signed out. This cannot be undone. A backup
  that was made earlier keeps its copy until that backup is replaced.
</p>
