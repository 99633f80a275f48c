<?xml version="1.0" encoding="UTF-8"?>
<document id="exits-and-slides" tab="CAB" category="Equipment" title="Exits and slides">
  <image path="media/exits.png" caption="Exits and slides, seen from above"/>
  <table>
    <row header="true"><cell>Exit</cell><cell>On land</cell><cell>On water</cell></row>
    <row><cell>L1, R1</cell><cell>Slide</cell><cell>Slide raft</cell></row>
    <row><cell>L2, R2</cell><cell>Over the wing</cell><cell>Wait on the wing</cell></row>
    <row><cell>L3, R3</cell><cell>Slide</cell><cell><b>Keep closed</b></cell></row>
  </table>
  <caution>
    Look outside before you open an exit. Redirect passengers if you see flames, debris or water
    above the sill.
  </caution>
  <note>Fictional sample. Not for flight.</note>
</document>
