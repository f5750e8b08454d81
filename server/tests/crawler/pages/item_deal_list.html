<p id="searchResult">검색결과 : <strong>1,234건</strong></p>
<table class="listTypeOfDefault dealList">
  <thead>
    <tr><th>서버</th><th class="item">아이템</th><th class="quantity">수량</th><th class="price">가격</th><th class="shop">노점 이름</th></tr>
  </thead>
  <tbody>
    <tr>
      <td>바포메트</td>
      <td class="item">
        <a href="#" onclick="javascript:CallItemDealView(129,2023,'7000000000000000001',1)"><img src="/object/985.png" alt="에르늄" /><span>에르늄...</span></a>
      </td>
      <td class="quantity">1,200</td>
      <td class="price"><span class="priceLv6">30,000</span></td>
      <td class="shop buy">광석 삽니다</td>
    </tr>
    <tr>
      <td>바포메트</td>
      <td class="item">
        <a href="#" onclick="javascript:CallItemDealView(129,2023,'7000000000000000002',1)"><img src="/object/1117.png" alt="[RARE]+12카타나[4]" /><span>[RARE]+1...</span></a>
      </td>
      <td class="quantity">1</td>
      <td class="price"><span class="priceLv6">15,020,000</span></td>
      <td class="shop sale">무기 팝니다</td>
    </tr>
    <tr>
      <td>바포메트</td>
      <td class="item">
        <a href="#" onclick="javascript:CallItemDealView(129,2023,'7000000000000000003',1)"><img src="/object/730.png" alt="1캐럿 다이아몬드" /><span>1캐럿 다이아몬...</span></a>
      </td>
      <td class="quantity">3</td>
      <td class="price"><span class="priceLv6">16,000,000</span></td>
      <td class="shop sale">보석 가게</td>
    </tr>
  </tbody>
</table>
<a class="pageNav_last" href="javascript:CallItemDealList(129,'가, 7)', '', '',124)">끝목록</a>
