"""The code that the entry points share: logging, gateways, the scheduler loop and the job broker."""
