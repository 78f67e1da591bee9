# The flows in steps/ are parts of the others.
flows:
  - '*'
