#include terrain

float getHeight(vec2 position, int octaveCount) {
  vec2 warped = position + 1.9 * vec2(noise(position * .33 + 4.), noise(position * .3));
  float phase = warped.x * .95 + warped.y * .42 + .55 * sin(warped.y * .9);
  float crest = 1. - sqrt(pow(sin(phase), 2.) + .0002);
  float ripples = octaveCount > 6 ? .0007 * sin(warped.y * 120. + 9. * noise(position * 7.)) : 0.;
  return crest * (.25 + .6 * noise(position * .25 + 2.)) + .5 * noise(position * .17) + ripples;
}

vec3 renderScene(vec2 point) {
  vec3 origin = vec3(1.2, 2.3, 0), ray = getCameraRay(point, origin, vec3(1.2, .75, 10), 1.7);
  vec3 sky = ramp(ray.y * 6. + .12, 0xffcf9c, 0xf0b496, 0x6f86ad, 0x27477e);
  float travel = traceTerrain(origin, ray);
  if (travel >= FAR_DISTANCE) return sky;
  vec3 position = origin + ray * travel, normal = getTerrainNormal(position.xz, travel);
  float sunlight = getSunlight(position, normal, normalize(vec3(1, .4, -.12)));
  vec3 color = mix(rgb(0x2a2547), rgb(0x5a3548), normal.y * normal.y * normal.y);
  color = mix(color, mix(rgb(0xe2601f), rgb(0xffa551), sunlight), smoothstep(0., .4, sunlight));
  return mix(color, rgb(0xfbc59a), pow(travel / FAR_DISTANCE, 1.15));
}
