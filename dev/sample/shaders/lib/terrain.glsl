// Ray marching over the height field that the scene defines.
float getHeight(vec2 position, int octaveCount);

const float FAR_DISTANCE = 60.;

float traceTerrain(vec3 origin, vec3 ray) {
  float travel = .5;
  for (int index = 0; index < 170 && travel < FAR_DISTANCE; index++) {
    vec3 position = origin + ray * travel;
    float clearance = position.y - getHeight(position.xz, 6);
    if (clearance < .0006 * travel) break;
    travel += clearance * .6 + .001 * travel;
  }
  return travel;
}

vec3 getTerrainNormal(vec2 position, float travel) {
  vec2 delta = vec2(.0006 * travel, 0);
  float height = getHeight(position, 9);
  return normalize(vec3(height - getHeight(position + delta, 9), delta.x, height - getHeight(position + delta.yx, 9)));
}

float getSunlight(vec3 position, vec3 normal, vec3 sun) {
  float visibility = 1.;
  for (float travel = .06; travel < 7.; travel *= 1.3) {
    vec3 probe = position + sun * travel;
    visibility = min(visibility, 22. * (probe.y + .015 - getHeight(probe.xz, 4)) / travel);
  }
  return smoothstep(0., 1., visibility) * max(dot(normal, sun), 0.);
}
