<p>These terms are between you and {{operator.name}}. You accept them by using Tideover.</p>

<h2>What Tideover does</h2>
<p>
  Tideover estimates when a supply will run out, from the amounts and dates that you enter. It never
  places, changes or cancels an order: you do that with your retailer.
</p>
<p>
  An estimate can be wrong, and your phone can delay or drop a reminder. Do not rely on Tideover
  alone for medicine or anything else that you cannot go without.
</p>

<h2>Your account</h2>
<p>
  Use an email address of your own, and keep your password and sign-in codes to yourself. What you
  enter stays yours. We may close an account that is used to break the law, to disrupt the service
  or to reach someone else's data.
</p>

<h2>Subscriptions</h2>
<ul>
  <li>
    Up to three deliveries are free. The paid plan is monthly or yearly, at the price shown before
    you buy.
  </li>
  <li>
    Your app store takes the payment and handles refunds. A subscription renews until you cancel it
    there, at least 24 hours before the period ends.
  </li>
  <li>A free trial becomes a paid subscription unless you cancel it in the same way.</li>
  <li>
    When a subscription ends, nothing is deleted. Your three oldest deliveries stay editable, and
    you can still read, export and delete the others.
  </li>
</ul>

<h2>Liability</h2>
<p>
  Tideover is provided as it is. As far as the law allows, we are not liable for orders, charges or
  shortages that follow from using it. Your rights as a consumer are not affected.
</p>

<h2>Ending and changes</h2>
<p>
  You can <a href="delete-account">delete your account</a> at any time. If these terms change, the
  new version appears on this page.
</p>
