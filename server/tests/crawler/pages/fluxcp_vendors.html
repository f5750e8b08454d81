<html>
<head><meta charset="utf-8"></head>
<body>
<table><tr><td>
<h2>Vendors</h2>
<p class="info-text">Found a total of 22 record(s) across 2 page(s).</p>
<table class="horizontal-table">
  <thead>
    <tr><th>Vendor ID ▲</th><th>Vendor Name</th><th>Title</th><th>Map</th><th>X</th><th>Y</th><th>Gender</th></tr>
  </thead>
  <tbody>
    <tr>
      <td><a href="/?module=vending&action=viewshop&id=21">21</a></td>
      <td>Nell Cart</td>
      <td>Hats &amp; more</td>
      <td>geffen</td>
      <td>118</td>
      <td>70</td>
      <td>F</td>
    </tr>
    <tr>
      <td><a href="/?module=vending&action=viewshop&id=22">22</a></td>
      <td>보부상</td>
      <td>잡화 팝니다</td>
      <td>payon</td>
      <td>161</td>
      <td>152</td>
      <td>M</td>
    </tr>
  </tbody>
</table>
</td></tr></table>
</body>
</html>
