"""The production entry points on the loopback interface, for the fault tests and the benchmarks."""
