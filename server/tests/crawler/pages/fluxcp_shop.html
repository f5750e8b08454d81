<html>
<head><meta charset="utf-8"></head>
<body>
<table><tr><td>
<h2>Vending Items Of [Nell Cart]</h2>
<h3>S&gt; &lt;blades&gt;</h3>
<h4>geffen, 118, 70</h4>
<table class="horizontal-table">
  <thead>
    <tr><th>ID</th><th>Name</th><th>Refine</th><th>Slots</th><th>Slot 1</th><th>Slot 2</th><th>Slot 3</th><th>Slot 4</th><th>Random options</th><th>Price</th><th>Amount</th></tr>
  </thead>
  <tbody>
    <tr>
      <td><a href="/?module=item&action=view&id=1117">1117</a></td>
      <td><a href="/?module=item&action=view&id=1117">Katana</a></td>
      <td><strong>8</strong></td>
      <td>[4]</td>
      <td><a href="/?module=item&action=view&id=4035">Hydra Card</a></td>
      <td><span class="not-applicable">None</span></td>
      <td><a href="/?module=item&action=view&id=4721">DEX+2</a></td>
      <td><span class="not-applicable">None</span></td>
      <td><ul><li>HIT +9</li><li>ASPD +4%</li></ul></td>
      <td>12 500 000 z</td>
      <td>1</td>
    </tr>
    <tr>
      <td><a href="/?module=item&action=view&id=1219">1219</a></td>
      <td><a href="/?module=item&action=view&id=1219">Gladius</a> Of Bram's Forge</td>
      <td><strong>4</strong> Very Strong Bram&#039;s Forge&#039;s Wind</td>
      <td>[2]</td>
      <td><span class="not-applicable">None</span></td>
      <td><span class="not-applicable">None</span></td>
      <td><span class="not-applicable">None</span></td>
      <td><span class="not-applicable">None</span></td>
      <td><span class="not-applicable">None</span></td>
      <td>880 000 z</td>
      <td>1</td>
    </tr>
    <tr>
      <td><a href="/?module=item&action=view&id=777777">777777</a></td>
      <td><a href="/?module=item&action=view&id=777777"></a></td>
      <td></td>
      <td></td>
      <td><span class="not-applicable">None</span></td>
      <td><span class="not-applicable">None</span></td>
      <td><span class="not-applicable">None</span></td>
      <td><span class="not-applicable">None</span></td>
      <td><span class="not-applicable">None</span></td>
      <td>15 z</td>
      <td>250</td>
    </tr>
  </tbody>
</table>
</td></tr></table>
</body>
</html>
