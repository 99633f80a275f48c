<?xml version="1.0" encoding="UTF-8"?>
<document id="speed-limits" tab="OPS" category="Limitations" title="Speed and wind limits">
  <table title="Maximum speeds">
    <row header="true"><cell colspan="2">Configuration</cell><cell>Limit</cell></row>
    <row><cell colspan="2">Clean</cell><cell>335 kt / M 0.81</cell></row>
    <row><cell rowspan="4">Flaps</cell><cell>1</cell><cell>225 kt</cell></row>
    <row><cell>2</cell><cell>205 kt</cell></row>
    <row><cell>3</cell><cell>190 kt</cell></row>
    <row><cell>FULL</cell><cell>170 kt</cell></row>
    <row><cell rowspan="2">Gear</cell><cell>Moving</cell><cell>230 kt</cell></row>
    <row><cell>Down</cell><cell>260 kt</cell></row>
  </table>
  <table title="Maximum wind, gusts included">
    <row header="true"><cell>Runway</cell><cell>Crosswind</cell><cell>Tailwind</cell></row>
    <row><cell>Dry</cell><cell>34 kt</cell><cell>10 kt</cell></row>
    <row><cell>Wet</cell><cell>28 kt</cell><cell>10 kt</cell></row>
    <row><cell>Compacted snow</cell><cell>18 kt</cell><cell>5 kt</cell></row>
  </table>
  <note>Fictional sample. Not for flight.</note>
</document>
