vec3 renderScene(vec2 point) {
  vec2 coast = rotate(.45) * point;
  float offshore = coast.y + .26 + .045 * sin(coast.x * 8.) + .13 * (fractalNoise(coast * 5., 6) - .5);
  vec3 sand = rgb(0xf0d6b4) * (.93 + .08 * fractalNoise(point * 160., 3) + .05 * noise(point * 7.));
  sand = mix(sand, rgb(0xc4a284), smoothstep(-.085, -.03, offshore + .04 * noise(coast * 6.)) * .8);
  vec3 water = ramp(offshore * 1.4, 0xb5d2b8, 0x2fbdb4, 0x08869a, 0x064a6b);
  vec2 swirl = point + .05 * vec2(fractalNoise(point * 13., 4), fractalNoise(point * 13. + 9., 4));
  water *= .86 + .26 * fractalNoise(coast * vec2(34, 80) + swirl * 30., 4);
  water *= 1. - .3 * smoothstep(.52, .68, fractalNoise(point * 6. + 4., 6)) * smoothstep(.25, .5, offshore);
  float lace = pow(1. - abs(2. * fractalNoise(swirl * 30., 4) - .95), 9.);
  float foam = 0.;
  for (float wave = 0.; wave < 2.; wave++) {
    float behind = offshore - wave * (.1 + .14 * fractalNoise(coast * 4. + 8., 6));
    foam += smoothstep(0., .003, behind) * (exp(-behind * 48.) * (.6 + noise(swirl * 120.)) + lace * exp(-behind * 13.));
  }
  return mix(mix(sand, water, smoothstep(-.004, .02, offshore)), rgb(0xfffdf6), min(foam, 1.));
}
