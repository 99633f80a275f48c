<?xml version="1.0" encoding="UTF-8"?>
<document id="oeb-fire-bottle" tab="OEB" category="Fire and smoke"
          title="OEB 17: Late extinguisher discharge light" severity="caution" msns="5000-5999">
  <text><b>Issued:</b> 4 January 2027<br/><b>Cancelled by:</b> modification CX-26-041</text>
  <section title="Reason for issue">
    <text>
      After a cold soak, the discharge light can come on up to 10 seconds after the bottle has
      emptied. The agent itself is not delayed.
    </text>
  </section>
  <section title="Procedure">
    <caution>
      With an <link documentIds="engine-fire">engine fire</link>, count the 30 seconds from the
      push of the button, <b>not from the light</b>.
    </caution>
  </section>
  <note>Fictional sample. Not for flight.</note>
</document>
