float getFold(vec2 point) {
  point = rotate(-.7) * point;
  point.y += .2 * sin(point.x * 3.4 + 1.) + .3 * noise(point * 2.1 + 3.);
  return .07 * sin(point.y * 17. + 2.4 * sin(point.y * 7. + point.x * 3.)) * (.3 + noise(point * 2.)) + .004 * sin(point.y * 52. + point.x * 9.);
}

vec3 renderScene(vec2 point) {
  vec2 delta = vec2(.001, 0);
  float height = getFold(point);
  vec3 normal = normalize(vec3(height - getFold(point + delta), height - getFold(point + delta.yx), delta.x));
  float diffuse = max(dot(normal, normalize(vec3(-.5, .6, .6))), 0.);
  float sheen = pow(max(dot(normal, normalize(vec3(-.35, .4, .85))), 0.), 26.);
  vec3 color = ramp(diffuse * (.8 + height * 3.), 0x2a0208, 0x800a18, 0xcf1a26, 0xee3a30);
  return color + sheen * rgb(0xff9078) * (.3 + .1 * noise(point * 700.));
}
