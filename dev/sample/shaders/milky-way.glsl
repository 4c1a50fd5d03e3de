vec3 renderScene(vec2 point) {
  vec2 galaxy = rotate(1.1) * (point - vec2(0, .05));
  float band = exp(-pow(galaxy.y * 7., 2.)), clouds = fractalNoise(galaxy * vec2(7, 11), 8);
  float dust = smoothstep(.35, .65, fractalNoise(galaxy * vec2(8, 15) + clouds * 1.5, 8)) * exp(-pow(galaxy.y * 15., 2.));
  vec3 color = ramp(point.y + .42, 0xb5586a, 0x35235f, 0x17153e, 0x090a22);
  color += ramp(band * clouds * 1.5, 0x000000, 0x35226b, 0x9c5aa0, 0xffd3b8) * (1. - .88 * dust) * .85;
  color += drawStars(point, 60.) * 1.5 + drawStars(point + 3., 240.) * (.35 + band);
  float mesa = -.41 + .13 * smoothstep(.52, .62, noise(vec2(point.x * 7. + 2., 3))) + .07 * fractalNoise(vec2(point.x * 9., 1), 7);
  color = mix(color, rgb(0x160d24), fill(point.y - mesa));
  return mix(color, rgb(0x07050f), fill(point.y + .46 - .06 * fractalNoise(vec2(point.x * 4., 8), 7)));
}
