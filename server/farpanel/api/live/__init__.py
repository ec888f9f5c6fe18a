"""The live channel, which forwards PostgreSQL notifications to Socket.IO clients."""
