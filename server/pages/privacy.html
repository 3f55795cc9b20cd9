<p>
  Tideover keeps what you enter so that it is there on each of your devices. It has no ads, no
  analytics and no connection to any retailer or bank. We do not sell your data.
</p>

<h2>What we store</h2>
<ul>
  <li>Your email address, when you signed up, and a hash of your password if you set one.</li>
  <li>
    Your deliveries, with their names, amounts, dates, prices and links, your readings and your
    ledger.
  </li>
  <li>Your settings and your Quiet Days count.</li>
  <li>
    If you subscribe, the store's identifier for your subscription and its dates. We never see your
    payment details.
  </li>
  <li>
    For each device that is signed in, a hash of its sign-in key and when it was last used. It is
    removed when you sign out, or after 90 days without use.
  </li>
  <li>
    Hashes of sign-in codes with the address that each was sent to, and counts of sign-in attempts
    under hashes of your email and IP addresses. These protect your account, and are removed within
    two hours.
  </li>
  <li>
    For each item that you delete, its random identifier, so that your other devices delete it too.
  </li>
</ul>
<p>
  Our server's request log records which part of the service was called, the result and how long it
  took. It does not record who called it.
</p>

<h2>Who else sees it</h2>
<p>
  The providers that host our server and send our email handle data on our behalf. The only email
  that Tideover sends is a sign-in code that was requested for your address.
</p>

<h2>On your phone</h2>
<p>
  The app keeps a copy of your data so that it works offline. Reminders are made on the phone.
  Signing out removes both.
</p>

<h2>Your choices</h2>
<p>
  You can export everything from Settings at any time, correct it in the app, or
  <a href="delete-account">delete your account</a>. We keep your data until you delete it.
</p>
