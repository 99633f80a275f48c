<?xml version="1.0" encoding="UTF-8"?>
<document id="line-up" tab="CKL" category="Departure" title="Line-up">
  <action crewRole="BOTH">
    <challenge>Runway and intersection used for the takeoff calculation</challenge>
    <response>CONFIRMED</response>
  </action>
  <action crewRole="PM"><challenge>Transponder</challenge><response>TA/RA</response></action>
  <action crewRole="PM">
    <challenge>Strobes and landing lights</challenge>
    <response>ON</response>
  </action>
  <action><challenge>Check that the final approach is clear</challenge></action>
</document>
