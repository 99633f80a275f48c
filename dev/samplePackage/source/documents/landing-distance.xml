<?xml version="1.0" encoding="UTF-8"?>
<document id="landing-distance" tab="OPS" category="Performance" title="Landing distance">
  <text>
    Distances are in metres from 50 ft, with <b>flaps FULL</b> and maximum manual braking, at sea
    level in still air.
  </text>
  <table title="Landing distance by runway condition code">
    <row header="true">
      <cell rowspan="2">Weight</cell>
      <cell rowspan="2">VREF</cell>
      <cell colspan="6">Runway condition code</cell>
    </row>
    <row header="true">
      <cell>6<br/>Dry</cell>
      <cell>5<br/>Good</cell>
      <cell>4<br/>Good to medium</cell>
      <cell>3<br/>Medium</cell>
      <cell>2<br/>Medium to poor</cell>
      <cell>1<br/>Poor</cell>
    </row>
    <row>
      <cell>50 t</cell>
      <cell>122 kt</cell>
      <cell>1,080</cell>
      <cell>1,360</cell>
      <cell>1,570</cell>
      <cell>1,740</cell>
      <cell>1,980</cell>
      <cell>2,790</cell>
    </row>
    <row>
      <cell>55 t</cell>
      <cell>128 kt</cell>
      <cell>1,150</cell>
      <cell>1,460</cell>
      <cell>1,680</cell>
      <cell>1,860</cell>
      <cell>2,140</cell>
      <cell>2,980</cell>
    </row>
    <row>
      <cell>60 t</cell>
      <cell>134 kt</cell>
      <cell>1,230</cell>
      <cell>1,560</cell>
      <cell>1,790</cell>
      <cell>1,990</cell>
      <cell>2,310</cell>
      <cell>3,180</cell>
    </row>
    <row>
      <cell>65 t</cell>
      <cell>139 kt</cell>
      <cell>1,320</cell>
      <cell>1,670</cell>
      <cell>1,900</cell>
      <cell>2,120</cell>
      <cell>2,480</cell>
      <cell>3,390</cell>
    </row>
    <row>
      <cell>70 t</cell>
      <cell>144 kt</cell>
      <cell>1,430</cell>
      <cell>1,790</cell>
      <cell>2,020</cell>
      <cell>2,260</cell>
      <cell>2,660</cell>
      <cell>3,610</cell>
    </row>
  </table>
  <text><b>Corrections</b></text>
  <list>
    <item>Add 4 % for each 1,000 ft of elevation.</item>
    <item>Add 11 % for each 5 kt of tailwind.</item>
    <item>Add a 15 % margin to the result.</item>
  </list>
  <note>Fictional sample. Not for flight.</note>
</document>
