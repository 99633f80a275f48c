<?xml version="1.0" encoding="UTF-8"?>
<document id="about-this-sample" tab="OPS" category="General" title="About this sample">
  <warning>
    <b>Never use this handbook in an aircraft.</b><br/>The CX-200 does not exist. Every procedure,
    figure and drawing here is invented.
  </warning>
  <text>
    The sample shows how a handbook looks in Crosscheck. Its content changes with the aircraft that
    you select.
  </text>
  <table>
    <row header="true"><cell>Aircraft</cell><cell>MSN</cell><cell>What differs</cell></row>
    <row>
      <cell>X-SAMA</cell>
      <cell>1234</cell>
      <cell>Reverser procedure, balancing by crossfeed</cell>
    </row>
    <row>
      <cell>X-SAMB</cell>
      <cell>5678</cell>
      <cell>Stall procedure, balancing by transfer, OEB 17</cell>
    </row>
    <row>
      <cell>X-SAMC</cell>
      <cell>5702</cell>
      <cell>As X-SAMB, with the CX-200ER trim table and an auxiliary tank step</cell>
    </row>
  </table>
  <note>Fictional sample. Not for flight.</note>
</document>
