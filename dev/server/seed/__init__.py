"""Sample data: test logins, devices and a month of their records."""
