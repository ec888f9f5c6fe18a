"""A stand-in for the relay server, its modules, the push gateway and the SMTP server."""
