vec3 drawNight(vec2 point) {
  vec3 color = ramp(point.y * 1.3, 0x0f4a52, 0x0a2c44, 0x081a36, 0x050b20) + drawStars(point, 110.);
  for (float layer = 0.; layer < 60.; layer++) {
    float altitude = (layer + hash(gl_FragCoord.xy)) / 60.;
    vec2 sky = vec2(point.x, 1) * (1. + altitude * 1.1) / (point.y + .16);
    float curtain = sky.x + .9 * sin(sky.y * 1.5) + 1.3 * noise(sky * .9) - .42 * sky.y + .4;
    float intensity = (exp(-abs(curtain) * 7.) + .5 * exp(-abs(curtain + 1.5) * 6.)) * (.3 + noise(sky * 13.));
    color += mix(rgb(0x2cff9a), rgb(0xa040ff), smoothstep(.2, .8, altitude)) * intensity * .13 * exp(-altitude * 2.2);
  }
  float crest = .3 * fractalNoise(vec2(point.x * 3.4 + 3., 2), 8) * (.3 + 1.6 * abs(point.x + .05));
  float snow = smoothstep(.42, .62, fractalNoise(rotate(.7) * point * vec2(55, 22), 5));
  return mix(color, mix(rgb(0x05121d), rgb(0x24525f), snow * point.y * 7.), fill(point.y - crest));
}

vec3 renderScene(vec2 point) {
  point.y += .27;
  if (point.y > 0.) return drawNight(point);
  float ripple = noise(vec2(point.x * 3., 16) / (.08 - point.y)) - .5;
  return drawNight(vec2(point.x + ripple * .008, -point.y * (1.3 + ripple * .15))) * .66;
}
