apis:
  tilia:
    root: server/openapi.yaml
extends: [recommended]
rules:
  # The API is private, so it has no license to name.
  info-license: off
telemetry: off
