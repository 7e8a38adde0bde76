# Increment for every published change: a device downloads only a version higher than its own.
catalogVersion: 1
