"""The HTTP routes of the simulator, one blueprint per role."""
