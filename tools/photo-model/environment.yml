name: jump-wake-photo-model
channels:
  - conda-forge
dependencies:
  - python=3.11
  - numpy=2.4.6
  - py-opencv=4.13.0=headless*
  - scipy=1.17.1
  - tensorflow-cpu=2.19.1
