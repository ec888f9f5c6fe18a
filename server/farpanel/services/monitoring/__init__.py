"""Evaluates devices' rules, IR entries and connections, for ingest, the scheduler and rule edits alike."""
