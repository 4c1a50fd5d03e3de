#include terrain

float getHeight(vec2 position, int octaveCount) {
  float massif = 3.1 * exp(-length(position - vec2(.2, 12)) * .36);
  float sum = 0., amplitude = .62;
  position *= .42;
  for (int octave = 0; octave < octaveCount; octave++) {
    sum += amplitude * (1. - abs(2. * noise(position + 11.) - 1.));
    position = mat2(1.6, 1.2, -1.2, 1.6) * position;
    amplitude *= .46;
  }
  return sum * (.8 + massif * .35) + massif;
}

vec3 renderScene(vec2 point) {
  vec3 origin = vec3(0, 2.4, 0), ray = getCameraRay(point, origin, vec3(0, 3.05, 12), 2.5);
  vec3 sky = ramp(ray.y * 3. + .12, 0xa9a4cf, 0xe9b4bd, 0x7389c2, 0x24407f);
  float travel = traceTerrain(origin, ray);
  if (travel >= FAR_DISTANCE) return sky + .8 * fill(length(point - vec2(.22, .36)) - .012);
  vec3 position = origin + ray * travel, normal = getTerrainNormal(position.xz, travel);
  float sunlight = getSunlight(position, normal, normalize(vec3(-1, .12, -.35))) * smoothstep(1.5, 2.7, position.y);
  vec3 albedo = mix(rgb(0x45404f), vec3(1), smoothstep(.5, .64, normal.y));
  vec3 color = albedo * (rgb(0x5c74b4) * (.55 + .5 * normal.y) + sunlight * vec3(1.25, .55, .08));
  float valleyFog = smoothstep(1.9, .8, position.y + .7 * (fractalNoise(position.xz * .8, 5) - .5));
  color = mix(color, rgb(0x8f9bcf), valleyFog * smoothstep(3., 12., travel) * .9);
  return mix(color, rgb(0xb0a6cd), smoothstep(9., 45., travel));
}
