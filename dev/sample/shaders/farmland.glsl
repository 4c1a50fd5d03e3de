#include terrain

float getHeight(vec2 position, int octaveCount) {
  return 1.15 * noise(rotate(.6) * position * vec2(.27, .42)) + .3 * noise(position * .7 + 3.);
}

vec3 renderScene(vec2 point) {
  vec3 origin = vec3(3, 4.4, 0), ray = getCameraRay(point, origin, vec3(3, .7, 14), 2.9);
  float travel = traceTerrain(origin, ray);
  vec3 position = origin + ray * travel, normal = getTerrainNormal(position.xz, travel);
  float sunlight = getSunlight(position, normal, normalize(vec3(-1, .3, .5)));
  float across = (rotate(-.5) * position.xz).x * .75;
  float crop = hash(vec2(across, 5));
  vec3 albedo = crop > .72 ? rgb(0xd9c52e) : mix(rgb(0x3f8a35), rgb(0x93b83a), crop);
  float tracks = smoothstep(.035, .01, abs(abs(fract(across * 3.) - .5) - .06));
  albedo *= (1. - .25 * tracks) * (.8 + .4 * fractalNoise(position.xz * vec2(26, 12), 4));
  vec3 color = albedo * (vec3(.2, .4, .55) + sunlight * vec3(1.9, 1.4, .9));
  return mix(color, rgb(0xe4e6b4), smoothstep(10., 50., travel) * .8);
}
