vec3 renderScene(vec2 point) {
  vec3 color = rgb(0x090a1e) + .4 * rgb(0x7a1560) * glow(point - vec2(.25, 0), .35) + .4 * rgb(0x0c5a80) * glow(point + vec2(.4, -.2), .35);
  for (float index = 0.; index < 130.; index++) {
    float horizontal = hash(vec2(index, 1)) * 1.7 - .85;
    vec2 center = vec2(horizontal, (hash(vec2(index, 2)) + hash(vec2(index, 6)) - 1.) * (.2 + .5 * abs(horizontal)) + .06);
    float radius = .018 + .07 * pow(hash(vec2(index, 3)), 2.);
    vec3 tint = ramp(hash(vec2(index, 4)), 0x18b8ff, 0xff2d8a, 0xff7a2a, 0xffd98a);
    float extent = length(point - center) / radius;
    float brightness = .08 + .6 * pow(hash(vec2(index, 5)), 3.);
    color += tint * brightness * (smoothstep(1., .92, extent) * (.85 + .25 * extent * extent) + .16 * exp(-extent * .7));
    color += tint * brightness * .16 * exp(-pow((point.x - center.x) / radius, 2.)) * smoothstep(-.12, -.36, point.y) * noise(point * vec2(6, 40) + index);
  }
  return 1. - exp(-color * 1.5);
}
