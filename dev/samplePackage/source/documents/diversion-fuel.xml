<?xml version="1.0" encoding="UTF-8"?>
<document id="diversion-fuel" tab="OPS" category="Performance" title="Diversion fuel">
  <text>
    The figures cover the climb, cruise, descent and one approach at 60 t. They include <b>no
    reserve</b>.
  </text>
  <table>
    <row header="true">
      <cell>Distance</cell>
      <cell>Level</cell>
      <cell>Time</cell>
      <cell>Fuel</cell>
    </row>
    <row><cell>50 NM</cell><cell>FL120</cell><cell>15 min</cell><cell>720 kg</cell></row>
    <row><cell>100 NM</cell><cell>FL210</cell><cell>24 min</cell><cell>1,110 kg</cell></row>
    <row><cell>150 NM</cell><cell>FL280</cell><cell>32 min</cell><cell>1,440 kg</cell></row>
    <row><cell>200 NM</cell><cell>FL330</cell><cell>39 min</cell><cell>1,730 kg</cell></row>
  </table>
  <caution>With the gear down, multiply the fuel by 2.4.</caution>
  <note>Fictional sample. Not for flight.</note>
</document>
