<?xml version="1.0" encoding="UTF-8"?>
<document id="approach" tab="CKL" category="Arrival" title="Approach">
  <action crewRole="PF">
    <challenge>Arrival briefing</challenge>
    <response>COMPLETE</response>
  </action>
  <action crewRole="BOTH">
    <challenge>Minimums and QNH</challenge>
    <response>SET AND COMPARED</response>
  </action>
  <action crewRole="PM">
    <challenge>Autobrake</challenge>
    <response>AS REQUIRED FOR THE REPORTED RUNWAY CONDITION</response>
  </action>
  <action crewRole="PM"><challenge>Seat belt signs</challenge><response>ON</response></action>
  <note>
    If the runway report has changed, check the
    <link documentIds="landing-distance">landing distance</link> again.
  </note>
</document>
