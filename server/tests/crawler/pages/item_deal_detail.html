<table>
  <tr><th>서버</th><td>바포메트 (prt_mk)</td></tr>
  <tr><th>노점 이름</th><td>무기 (싸요) (대장장이)</td></tr>
  <tr><th>속성</th><td>-</td><th>제조자</th><td>없음</td></tr>
  <tr><th>슬롯정보</th><td><ul><li>히드라 카드</li><li>-</li><li>STR + 3</li></ul></td></tr>
  <tr><th>랜덤옵션</th><td><ul><li>ATK + 25</li><li>최대 HP + 3%</li></ul></td></tr>
</table>
