<?xml version="1.0" encoding="UTF-8"?>
<document id="visual-circuit" tab="SOP" category="Arrival" title="Visual circuit">
  <section title="Pattern">
    <image path="media/visual-circuit.png" caption="Left-hand circuit at 1,500 ft above the runway"/>
    <list ordered="true">
      <item>Join downwind at 180 kt with flaps 1.</item>
      <item>Abeam the threshold, select flaps 2 and time 45 seconds.</item>
      <item>On base, lower the gear, select flaps 3 and descend.</item>
      <item>On final, select flaps FULL. Be stable by 500 ft.</item>
    </list>
  </section>
  <section title="Wind correction">
    <text>Shorten the downwind timing by one second for each knot of tailwind on that leg.</text>
  </section>
  <note>Fictional sample. Not for flight.</note>
</document>
