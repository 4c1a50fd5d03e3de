vec3 drawShore(vec2 point) {
  vec3 color = ramp(point.y * 1.65, 0xffc3a6, 0xeba0c6, 0x9077cf, 0x3b3a96);
  float clouds = fractalNoise(vec2(point.x * .9, 1.3) / (point.y + .13) * vec2(.8, 1.6), 6);
  color = mix(color, rgb(0xffc6cf), smoothstep(.5, .85, clouds) * .55 * smoothstep(.6, .1, point.y));
  color += .25 * glow((point - vec2(-.2, .02)) * vec2(.35, 1), .05);
  color = mix(color, rgb(0xa480bd), fill(point.y - .1 * fractalNoise(vec2(point.x * 2.2, 4), 7) + .008));
  color = mix(color, rgb(0x72599f), fill(point.y - .05 * fractalNoise(vec2(point.x * 3., 9), 7) + .006));
  float island = smoothstep(.02, .4, point.x);
  color = mix(color, rgb(0x251d4d), drawConifers(point + vec2(0, .11 - .12 * island), .12, 3.));
  return mix(color, rgb(0xe6b0d2), .55 * exp(-point.y * 55.) * fractalNoise(point * vec2(5, 30), 3));
}

vec3 renderScene(vec2 point) {
  point.y += .1;
  if (point.y > 0.) return drawShore(point);
  float ripple = fractalNoise(vec2(point.x * 2.5, 9) / (.06 - point.y), 3) - .45;
  vec2 mirrored = vec2(point.x + ripple * point.y * .06, abs(point.y * (1. + ripple * .22)));
  return drawShore(mirrored) * (.9 + point.y * .55);
}
