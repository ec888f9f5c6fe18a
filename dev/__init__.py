"""Development tooling. Production code never imports this package."""
