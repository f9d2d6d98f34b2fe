#!/usr/bin/env bash
# Fails when the OpenAPI file or the generated types differ from the server's routes.
set -euo pipefail

trap 'echo "The API files are out of date; run: npm run generate:api" >&2' ERR
poetry -P server run duskway openapi | diff --unified server/openapi.json -
openapi-typescript server/openapi.json --output src/api/schema.generated.ts --check
